export const DEFAULT_PORTS = { preview: 8080, mapServer: 8090, providerServer: 8091 } as const;
