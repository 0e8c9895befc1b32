import { millisecondsInHour } from 'date-fns/constants';
import { formatUtc } from '@/core/time/format-utc';
import type { WeatherVariable } from '@/core/conditions/weather-records';

const BASE_URL = 'https://eldri.vedur.is/photos';

interface ChartProduct {
  name: string;
  runIntervalH: number;
  publicationDelayH: number;
  hasStep(stepH: number): boolean;
  formatStep(stepH: number): string;
}

function isShortRangeStep(stepH: number): boolean {
  return stepH <= 72;
}

function listGifProducts(parameter: string): ChartProduct[] {
  const formatStep = (stepH: number): string => `${String(stepH).padStart(3, '0')}.gif`;
  return [
    {
      name: `thattaspa_ig_island_${parameter}`,
      runIntervalH: 3,
      publicationDelayH: 2.5,
      hasStep: isShortRangeStep,
      formatStep,
    },
    {
      name: `thattaspa_ecm-is_island_${parameter}`,
      runIntervalH: 12,
      publicationDelayH: 7.5,
      hasStep: (stepH) => stepH <= 240 && stepH % (stepH <= 144 ? 3 : 6) === 0,
      formatStep,
    },
  ];
}

const PRODUCTS: Record<WeatherVariable, ChartProduct[]> = {
  precip: listGifProducts('urk-msl-10uv'),
  wind: listGifProducts('10uv'),
  temp: listGifProducts('2t'),
  cloud: [
    {
      name: 'harmonie_island_tcc_lcc_mcc_hcc',
      runIntervalH: 3,
      publicationDelayH: 3.25,
      hasStep: isShortRangeStep,
      formatStep: (stepH) => `${stepH}.png`,
    },
  ],
};

/** The URLs that can hold a chart, best first. There is no index, so each model's two latest runs are listed. */
export function listChartUrls(variable: WeatherVariable, validTimeMs: number, nowMs: number): string[] {
  return PRODUCTS[variable].flatMap(({ name, runIntervalH, publicationDelayH, hasStep, formatStep }) => {
    const latestRunH =
      Math.floor((nowMs / millisecondsInHour - publicationDelayH) / runIntervalH) * runIntervalH;
    return [latestRunH, latestRunH - runIntervalH].flatMap((runH) => {
      const stepH = Math.round(validTimeMs / millisecondsInHour) - runH;
      if (stepH < 1 || !hasStep(stepH)) return [];
      const runName = formatUtc(runH * millisecondsInHour, 'yyMMdd_HHmm');
      return `${BASE_URL}/${name}/${runName}_${formatStep(stepH)}`;
    });
  });
}
