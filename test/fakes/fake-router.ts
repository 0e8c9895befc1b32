import { toCoordinate } from '@/core/geo/lat-lon';
import type { Route, RouteRequest, Router, RouteResult, RoutingContext } from '@/core/routing/route';
import { createRoute } from '@/test/support/synthetic-route';

/** Joins the waypoints with straight lines, and records its calls. */
export class FakeRouter implements Router {
  readonly requests: RouteRequest[] = [];
  readonly preparedContexts: RoutingContext[] = [];

  /** Replace it to change the result. */
  createResult = (route: Route, _request: RouteRequest): RouteResult => ({ status: 'found', route });

  prepareMetric(context: RoutingContext) {
    this.preparedContexts.push(context);
  }

  async findRouteInSlices(request: RouteRequest) {
    return this.findRoute(request);
  }

  findRoute(request: RouteRequest) {
    this.requests.push(request);
    const coordinates = request.waypoints.map(toCoordinate);
    return this.createResult(
      createRoute(coordinates.slice(1).map((end, index) => [coordinates[index]!, end])),
      request,
    );
  }
}
