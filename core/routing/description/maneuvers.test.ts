import { VEHICLES, type Route } from '@/core/routing/route';
import { listRoads } from '@/test/support/route-requests';
import { createRouteFinder, createShortCutWays, createWay } from '@/test/support/synthetic-network';

/** The maneuvers between departure and arrival. */
function listTurns({ maneuvers }: Route): string[] {
  return maneuvers.slice(1, -1).map(({ type, roadName }) => `${type} ${roadName}`);
}

describe('turns', () => {
  test.each([
    ['1000,1000', 'left'],
    ['1000,-1000', 'right'],
    ['2000,900', 'slightLeft'],
    ['2000,-200', 'slightRight'],
    ['0,500', 'sharpLeft'],
    ['0,-500', 'sharpRight'],
  ])('leaving an eastward road for %s is %s', async (end, expected) => {
    const findRoute = await createRouteFinder({
      ways: [createWay('Main', '0,0 1000,0 2000,0'), createWay('Side', `1000,0 ${end}`)],
    });
    expect(listTurns(findRoute(`0,0 ${end}`))).toEqual([`${expected} Side`]);
  });

  test('a maneuver gives its distance from the start', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    const { maneuvers } = findRoute('200,0 1000,500');
    expect(maneuvers.map(({ distanceFromStartM }) => Math.round(distanceFromStartM))).toEqual([0, 800, 1300]);
  });

  test.each([
    [
      'a crossing road',
      [createWay('Main', '0,0 1000,500 2000,1000'), createWay('Other', '1000,0 1000,500 1000,900')],
    ],
    ['a change of name', [createWay('Main', '0,0 1000,500'), createWay('Other', '1000,500 2000,1000')]],
    [
      'a bend at a driveway',
      [
        createWay('Main', '0,0 2000,0 2000,1000'),
        createWay('Other', '2000,0 2100,0', { highway: 'service' }),
      ],
    ],
    [
      'an exit ramp',
      [
        createWay('Main', '0,0 1000,500 2000,1000'),
        createWay('Other', '1000,500 2000,700', { highway: 'primary_link' }),
      ],
    ],
  ])('%s needs no instruction', async (_, ways) => {
    const findRoute = await createRouteFinder({ ways });
    expect(findRoute('0,0 2000,1000').maneuvers.map(({ type }) => type)).toEqual(['depart', 'arrive']);
  });

  test('a turn to stay on a numbered road is announced', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Main', '0,0 1000,0 1000,1000', { ref: '1' }),
        createWay('Other', '1000,0 2000,0', { ref: '75' }),
      ],
    });
    expect(listTurns(findRoute('0,0 1000,1000'))).toEqual(['left Main']);
  });

  test('a new road number is announced', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('First', '0,0 1000,0', { ref: '49' }),
        createWay('Second', '1000,0 2000,0', { ref: '1' }),
      ],
    });
    expect(findRoute('0,0 2000,0').maneuvers[1]).toMatchObject({ type: 'straight', roadNumber: '1' });
  });

  test('a ramp is announced by the road that it leads to', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Main', '0,0 1000,0 2000,0'),
        createWay('Ramp', '1000,0 1200,-100', { highway: 'primary_link' }),
        createWay('Target', '1200,-100 2000,-500'),
      ],
    });
    expect(listTurns(findRoute('0,0 2000,-500'))).toEqual(['slightRight Target']);
  });

  test('a via point on a dead end is followed by a U-turn', async () => {
    const findRoute = await createRouteFinder({ ways: [createWay('Main', '0,0 2000,0')] });
    expect(listTurns(findRoute('0,0 1500,0 500,0'))).toEqual(['viaPoint Main', 'uTurn Main']);
  });
});

describe('roundabouts', () => {
  const ways = [
    createWay('Roundabout', '0,-30 21,-21 30,0 21,21 0,30 -30,0 0,-30', { junction: 'roundabout' }),
    createWay('Approach', '0,-1000 0,-30'),
    createWay('Entry only', '500,-500 21,-21', { oneway: 'yes' }),
    createWay('Service road', '30,0 500,0', { highway: 'service' }),
    createWay('Footpath', '30,0 500,200', { highway: 'footway' }),
    createWay('Highland road', '21,21 500,500', { ref: 'F208' }),
    createWay('Target', '0,30 0,1000'),
  ];

  test.each(VEHICLES)('%s counts every arm that can be left by, usable or not', async (vehicle) => {
    const findRoute = await createRouteFinder({ ways });
    expect(findRoute('0,-1000 0,1000', { vehicle }).maneuvers.slice(1, -1)).toMatchObject([
      { type: 'roundabout', exitNumber: 3, roadName: 'Target' },
    ]);
  });

  test('a roundabout gives its length from the entry to the exit', async () => {
    const findRoute = await createRouteFinder({ ways });
    expect(findRoute('0,-1000 0,1000').maneuvers[1]!.lengthM).toBeCloseTo(91, 0);
  });

  test('a roundabout is not a section of its own', async () => {
    const findRoute = await createRouteFinder({ ways });
    expect(listRoads(findRoute('0,-1000 0,1000'))).toEqual(['Approach', 'Target']);
  });
});

describe('a start with a course', () => {
  const sideRoad = createWay('Side', '6000,0 6000,-100', { highway: 'service' });

  test('continues ahead when that costs a few minutes', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Main', '0,0 5000,0 6000,0 7000,0'),
        createWay('Loop', '7000,0 7000,500 5000,500 5000,0'),
        sideRoad,
      ],
    });
    expect(listRoads(findRoute('5500,0 0,0', { startCourseDeg: 90 }))).toEqual(['Main', 'Loop', 'Main']);
  });

  test('asks for one U-turn when the way ahead is far longer', async () => {
    const findRoute = await createRouteFinder({ ways: [...createShortCutWays(), sideRoad] });
    expect(listTurns(findRoute('2000,0 0,0', { startCourseDeg: 90 }))).toEqual(['uTurn Short cut']);
  });

  test('takes the carriageway of its direction although the other one is nearer', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Eastbound', '0,20 0,0 2000,0', { oneway: 'yes' }),
        createWay('Westbound', '2000,0 2000,20 0,20', { oneway: 'yes' }),
      ],
    });
    expect(listRoads(findRoute('1000,15 1800,0', { startCourseDeg: 85 }))).toEqual(['Eastbound']);
  });
});
