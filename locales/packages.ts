import { defineStrings } from './define-strings';

export const packagesStrings = defineStrings({
  en: {
    names: { base: 'Base map', detailed: 'Detailed map' },
    descriptions: {
      base: 'All of Iceland, with search, routes and trails',
      detailed: '3D terrain, cliffs, sharper relief and elevation in plans',
    },
    states: {
      notInstalled: 'Not installed',
      downloading: 'Downloading',
      paused: 'Paused',
      verifying: 'Checking the files',
      installed: 'Installed',
      failed: 'Download failed',
      updateAvailable: 'Update available',
    },
    damaged: 'Damaged',
    networks: { wifi: 'On Wi-Fi', cellular: 'On mobile data', none: 'No connection' },
    freeSpace: (size: string) => `${size} free`,
    progress: (done: string, total: string) => `${done} of ${total}`,
    speed: (bytesPerSecond: string, timeLeft: string) => `${bytesPerSecond}/s · ${timeLeft} left`,
    actions: {
      download: 'Download',
      update: 'Update',
      repair: 'Repair',
      pause: 'Pause',
      resume: 'Resume',
      retry: 'Retry',
      useMobileData: 'Use mobile data',
    },
    mobileDataWarning: (size: string) => `This will use up to ${size} of your data plan. Wi-Fi is advised.`,
    mobileDataQuestion: 'Continue on mobile data?',
    mobileDataPause: (size: string) => `${size} is left. If you wait, the download continues on Wi-Fi.`,
    offlinePause: 'The download continues automatically when you are back online.',
    offlineCatalog: 'Connect to the internet to download or update maps.',
    updateOffer: (size: string) => `The update is ${size}. Your map keeps working while it downloads.`,
    damage: (size: string) => `Some of this map’s files are damaged. Repairing it downloads at most ${size}.`,
    needsBase: 'Install the Base map first.',
    spaceNeeded: (required: string, free: string) => `It needs ${required} free, and the phone has ${free}.`,
    failures: {
      network: {
        title: 'The map server cannot be reached',
        hint: 'Check your connection, or try again later.',
      },
      captivePortal: {
        title: 'This network wants you to sign in',
        hint: 'It sent a login page instead of the map. Sign in with your browser or use another network, then try again.',
      },
      checksumMismatch: {
        title: 'Part of the map keeps arriving damaged',
        hint: 'Try again, on another network if you can. The good parts are kept.',
      },
      insufficientSpace: {
        title: 'Not enough space for the map',
        hint: 'Free some space, then try again.',
      },
      storage: {
        title: 'The map could not be saved',
        hint: 'Try again. If it keeps happening, restart the phone.',
      },
      invalidPackage: {
        title: 'The server’s map cannot be used',
        hint: 'It did not pass the app’s checks, so nothing was installed. Try again later.',
      },
      newerFormat: {
        title: 'This map needs a newer Varða',
        hint: 'Update the app in your app store, then try again.',
      },
    },
    cancelDialog: {
      title: 'Cancel the download?',
      message: 'What has been downloaded so far will be deleted. A map that is already installed stays.',
      confirm: 'Cancel download',
      dismiss: 'Keep it',
    },
    deleteDialog: {
      titles: { base: 'Delete the Base map?', detailed: 'Delete the Detailed map?' },
      messages: {
        base: 'The map, search and route planning stop working until you download it again.',
        detailed: '3D terrain, cliffs and elevation in plans go with it. The Base map keeps working.',
      },
      includesDetailed: 'The Detailed map needs it, and is deleted too.',
      keepsTracks: 'Your tracks and saved plans stay.',
    },
    storage: {
      title: 'Map storage',
      used: 'Maps',
      free: 'Free space',
      checking: 'Checking for updates',
      upToDate: 'Your maps are up to date',
    },
    details: {
      version: 'Version',
      newVersion: 'New version',
      dataDate: 'Data from',
      installedAt: 'Downloaded',
      resolution: 'Elevation resolution',
      roadLength: 'Roads and paths',
    },
    statistics: {
      placeCount: 'Searchable places',
      hutCount: 'Huts',
      trailCount: 'Hiking trails',
    },
  },
  is: {
    names: { base: 'Grunnkort', detailed: 'Nákvæmt kort' },
    descriptions: {
      base: 'Allt Ísland, leit, leiðsögn og gönguleiðir',
      detailed: 'Þrívídd, klettar, skarpari skygging og hæðarsnið leiða',
    },
    states: {
      notInstalled: 'Ekki uppsett',
      downloading: 'Í niðurhali',
      paused: 'Í bið',
      verifying: 'Farið yfir skrárnar',
      installed: 'Uppsett',
      failed: 'Niðurhal mistókst',
      updateAvailable: 'Uppfærsla í boði',
    },
    damaged: 'Skemmt',
    networks: { wifi: 'Á þráðlausu neti', cellular: 'Á farsímaneti', none: 'Engin nettenging' },
    freeSpace: (size) => `Laust: ${size}`,
    progress: (done, total) => `${done} af ${total}`,
    speed: (bytesPerSecond, timeLeft) => `${bytesPerSecond}/s · ${timeLeft} eftir`,
    actions: {
      download: 'Sækja',
      update: 'Uppfæra',
      repair: 'Gera við',
      pause: 'Gera hlé',
      resume: 'Halda áfram',
      retry: 'Reyna aftur',
      useMobileData: 'Nota farsímanet',
    },
    mobileDataWarning: (size) =>
      `Þetta notar allt að ${size} af gagnamagninu þínu. Mælt er með þráðlausu neti.`,
    mobileDataQuestion: 'Halda áfram á farsímaneti?',
    mobileDataPause: (size) =>
      `Eftir er að sækja ${size}. Ef þú bíður heldur niðurhalið áfram á þráðlausu neti.`,
    offlinePause: 'Niðurhalið heldur sjálfkrafa áfram þegar samband kemst á.',
    offlineCatalog: 'Tengstu netinu til að sækja eða uppfæra kort.',
    updateOffer: (size) => `Uppfærslan er ${size}. Kortið virkar áfram á meðan hún er sótt.`,
    damage: (size) => `Sumar skrár kortsins eru skemmdar. Viðgerðin sækir í mesta lagi ${size}.`,
    needsBase: 'Settu grunnkortið upp fyrst.',
    spaceNeeded: (required, free) => `Kortið þarf ${required} en laust pláss í símanum er ${free}.`,
    failures: {
      network: {
        title: 'Ekki næst samband við kortaþjóninn',
        hint: 'Athugaðu nettenginguna eða reyndu aftur eftir smástund.',
      },
      captivePortal: {
        title: 'Þetta net krefst innskráningar',
        hint: 'Það sendi innskráningarsíðu í stað kortsins. Skráðu þig inn í vafra eða notaðu annað net og reyndu svo aftur.',
      },
      checksumMismatch: {
        title: 'Hluti kortsins berst ítrekað skemmdur',
        hint: 'Reyndu aftur, helst á öðru neti. Það sem barst heilt er geymt.',
      },
      insufficientSpace: {
        title: 'Ekki nóg pláss fyrir kortið',
        hint: 'Losaðu pláss og reyndu svo aftur.',
      },
      storage: {
        title: 'Ekki tókst að vista kortið',
        hint: 'Reyndu aftur. Endurræstu símann ef þetta endurtekur sig.',
      },
      invalidPackage: {
        title: 'Kortið á þjóninum er ónothæft',
        hint: 'Það stóðst ekki prófanir appsins og ekkert var sett upp. Reyndu aftur síðar.',
      },
      newerFormat: {
        title: 'Kortið þarf nýrri útgáfu af Vörðu',
        hint: 'Uppfærðu appið og reyndu svo aftur.',
      },
    },
    cancelDialog: {
      title: 'Hætta við niðurhalið?',
      message: 'Því sem þegar hefur verið sótt verður eytt. Uppsett kort helst óbreytt.',
      confirm: 'Eyða niðurhali',
      dismiss: 'Halda því',
    },
    deleteDialog: {
      titles: { base: 'Eyða grunnkortinu?', detailed: 'Eyða nákvæma kortinu?' },
      messages: {
        base: 'Kortið, leitin og leiðarvalið virka ekki fyrr en þú sækir það aftur.',
        detailed: 'Þrívídd, klettar og hæðarsnið leiða hverfa með því. Grunnkortið virkar áfram.',
      },
      includesDetailed: 'Nákvæma kortið byggir á grunnkortinu og því verður líka eytt.',
      keepsTracks: 'Ferlarnir þínir og vistaðar leiðir haldast.',
    },
    storage: {
      title: 'Kortageymsla',
      used: 'Kort',
      free: 'Laust pláss',
      checking: 'Leitað að uppfærslum',
      upToDate: 'Kortin þín eru í nýjustu útgáfu',
    },
    details: {
      version: 'Útgáfa',
      newVersion: 'Ný útgáfa',
      dataDate: 'Gögn frá',
      installedAt: 'Sótt',
      resolution: 'Upplausn hæðargagna',
      roadLength: 'Vegir og stígar',
    },
    statistics: {
      placeCount: 'Staðir í leit',
      hutCount: 'Skálar',
      trailCount: 'Gönguleiðir',
    },
  },
});
