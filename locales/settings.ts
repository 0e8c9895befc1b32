import { defineStrings } from './define-strings';

export const APP_NAME = 'Varða';

/** Each language is listed under its own name, so that a reader can find it from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'is', label: 'Íslenska' },
  { value: 'en', label: 'English' },
] as const;

/** Names of works and licences, which are not translated. */
export const ASSET_CREDITS = {
  font: 'Source Sans 3, Adobe\nSIL Open Font License 1.1',
  icons: 'Material Design Icons, Pictogrammers\nApache License 2.0',
  renderer: 'MapLibre Native, MapLibre GL JS\nBSD 2-Clause, BSD 3-Clause',
};

export const settingsStrings = defineStrings({
  en: {
    tagline: 'Find your way in Iceland, with or without a signal.',
    version: (version: string) => `Version ${version}`,
    sections: { map: 'Map', general: 'General', app: 'App' },
    language: 'Language',
    units: 'Units',
    metric: 'Metric',
    nightMap: 'Night map',
    nightModes: { day: 'Day', night: 'Night', auto: 'Auto' },
    nightModeHints: { day: 'Always light', night: 'Always dark', auto: 'Dark from sunset to sunrise' },
    disclaimer: {
      title: 'Disclaimer',
      headline: 'Varða is not a safety device',
      summary: 'The map is guidance only. Check roads, weather and closures before setting off.',
      accept: 'I understand',
      readMore: 'Read more',
      adviceTitle: 'Before you set off',
      advice: {
        map: {
          title: 'Trust what you see',
          text: 'The map can be wrong or out of date. Signs, rangers and the ground ahead always come first.',
        },
        roads: {
          title: 'Check the roads',
          text: 'Highland roads are closed for much of the year. See umferdin.is. Driving off-road is illegal.',
        },
        weather: {
          title: 'Check the weather',
          text: 'It changes fast in every season, and saved forecasts grow old. See vedur.is.',
        },
        fords: {
          title: 'Judge every ford yourself',
          text: 'Rivers change by the hour. A ford on the map may not be passable today.',
        },
        emergency: {
          title: 'Tell someone your plan',
          text: 'Leave a travel plan at safetravel.is, and carry a paper map and a compass. Calling 112 needs a signal, and Varða sends your position to no one.',
        },
      },
    },
    about: {
      title: 'About Varða',
      story: 'A varða is one of the stone cairns that mark the old routes across the Highlands.',
      mapData: 'Map data',
      noMapData: 'The map’s sources are listed here once it is downloaded.',
      conditions: 'Roads and weather',
      roadConditions: 'Road conditions and webcams',
      weather: 'Weather',
      design: 'Type, icons and software',
      credits: { font: 'Typeface', icons: 'Icons', renderer: 'Map drawing' },
      otherTheme: 'Other data',
      /** Translations of the catalog's licence terms, which are in English. */
      licenses: {},
      themes: {
        roads: 'Roads and map features',
        trails: 'Trails',
        placeNames: 'Place names',
        coastline: 'Coastline',
        addresses: 'Addresses',
        roadSegments: 'Road sections',
        elevation: 'Elevation',
      },
      privacy: 'Privacy',
      locationTitle: 'Your location stays with you',
      noTrackingTitle: 'No sign-in, ads or analytics',
      noTracking: 'Varða goes online only for maps, road conditions, webcams and weather.',
    },
  },
  is: {
    tagline: 'Rataðu um Ísland, líka utan þjónustusvæðis.',
    version: (version) => `Útgáfa ${version}`,
    sections: { map: 'Kort', general: 'Almennt', app: 'Appið' },
    language: 'Tungumál',
    units: 'Mælieiningar',
    metric: 'Metrakerfi',
    nightMap: 'Næturkort',
    nightModes: { day: 'Dagur', night: 'Nótt', auto: 'Sjálfvirkt' },
    nightModeHints: {
      day: 'Alltaf ljóst',
      night: 'Alltaf dökkt',
      auto: 'Dökkt frá sólsetri til sólarupprásar',
    },
    disclaimer: {
      title: 'Fyrirvari',
      headline: 'Varða er ekki öryggistæki',
      summary: 'Kortið er aðeins til viðmiðunar. Kannaðu færð, veður og lokanir áður en lagt er af stað.',
      accept: 'Ég skil',
      readMore: 'Lesa meira',
      adviceTitle: 'Áður en lagt er af stað',
      advice: {
        map: {
          title: 'Treystu því sem þú sérð',
          text: 'Kortið getur verið rangt eða úrelt. Skilti, landverðir og aðstæður á staðnum ganga alltaf fyrir.',
        },
        roads: {
          title: 'Kannaðu færðina',
          text: 'Hálendisvegir eru lokaðir stóran hluta ársins. Sjá umferdin.is. Akstur utan vega er bannaður.',
        },
        weather: {
          title: 'Kannaðu veðrið',
          text: 'Það breytist hratt á öllum árstímum og vistaðar spár úreldast. Sjá vedur.is.',
        },
        fords: {
          title: 'Leggðu mat á hvert vað',
          text: 'Ár geta vaxið á skömmum tíma. Vað á kortinu er ekki endilega fært í dag.',
        },
        emergency: {
          title: 'Láttu vita af ferðum þínum',
          text: 'Skildu eftir ferðaáætlun á safetravel.is og hafðu prentað kort og áttavita meðferðis. Samband þarf til að hringja í 112 og Varða sendir engum staðsetningu þína.',
        },
      },
    },
    about: {
      title: 'Um Vörðu',
      story: 'Appið heitir eftir vörðunum sem vísa veginn um gömlu leiðirnar yfir hálendið.',
      mapData: 'Kortagögn',
      noMapData: 'Heimildir kortsins birtast hér þegar það hefur verið sótt.',
      conditions: 'Færð og veður',
      roadConditions: 'Færð og vefmyndavélar',
      weather: 'Veður',
      design: 'Letur, tákn og hugbúnaður',
      credits: { font: 'Letur', icons: 'Tákn', renderer: 'Kortateikning' },
      otherTheme: 'Önnur gögn',
      licenses: {
        'Public domain': 'Án höfundarréttar',
        'Open data, attribution required': 'Opin gögn, geta skal heimildar',
        'Copernicus data policy': 'Gagnastefna Copernicus',
      },
      themes: {
        roads: 'Vegir og kortaupplýsingar',
        trails: 'Gönguleiðir',
        placeNames: 'Örnefni',
        coastline: 'Strandlína',
        addresses: 'Staðföng',
        roadSegments: 'Vegkaflar',
        elevation: 'Hæðargögn',
      },
      privacy: 'Persónuvernd',
      locationTitle: 'Staðsetningin er þitt einkamál',
      noTrackingTitle: 'Hvorki innskráning, auglýsingar né notkunarmælingar',
      noTracking: 'Varða notar netið aðeins til að sækja kort, færð, vefmyndir og veður.',
    },
  },
});
