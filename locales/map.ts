import { defineStrings } from './define-strings';

export const mapStrings = defineStrings({
  en: {
    label: 'Map of Iceland',
    search: 'Search Iceland',
    layers: 'Layers',
    compass: 'Turn north up',
    weather: 'Weather',
    locate: { off: 'Show my position', follow: 'Turn the map with me', headingUp: 'Stop following' },
    waitingForFix: 'Waiting for a GPS fix',
    preciseLocationOff: 'Precise location off — enable in settings',
    attribution: 'Map data sources',
    terrainFailed: '3D terrain could not be shown, so the flat map is back.',
    missingTitle: 'No map on this phone',
    missingHint: 'Download the Base map to see the map, search and plan routes.',
    missingAction: 'Download the map',
  },
  is: {
    label: 'Íslandskort',
    search: 'Leita á Íslandi',
    layers: 'Kortalög',
    compass: 'Snúa norðri upp',
    weather: 'Veður',
    locate: { off: 'Sýna hvar ég er', follow: 'Snúa kortinu með mér', headingUp: 'Hætta að fylgja' },
    waitingForFix: 'Beðið eftir GPS-staðsetningu',
    preciseLocationOff: 'Slökkt á nákvæmri staðsetningu — kveiktu á henni í stillingum',
    attribution: 'Uppruni kortagagna',
    terrainFailed: 'Ekki tókst að sýna landslag í þrívídd svo flata kortið er komið aftur.',
    missingTitle: 'Ekkert kort í símanum',
    missingHint: 'Sæktu grunnkortið til að skoða kortið, leita og skipuleggja leiðir.',
    missingAction: 'Sækja kortið',
  },
});
