import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '@/test/support/press-button';
import { renderPlanner } from '@/test/support/render-planner';
import { createHazard } from '@/test/support/synthetic-route';

test('a route that stops short offers the options that would reach the destination', async () => {
  const requiredOptions = { vehicle: '4x4', allowFRoads: true } as const;
  const { editPlan } = await renderPlanner(({ allowFRoads }) =>
    allowFRoads
      ? { hazards: [createHazard('ford', 500, { name: 'Krossá' })] }
      : { warnings: [{ type: 'waypointNotReached', waypointIndex: 1, distanceM: 21_000, requiredOptions }] },
  );
  expect(await screen.findByText('The route stops 21.0 km short of Básar')).toBeOnTheScreen();
  await editPlan(() => pressButton('Switch to 4x4 · Allow F-roads'));
  expect(await screen.findByText('Ford: Krossá')).toBeOnTheScreen();
});

test('a trip without a route offers the options that would give one', async () => {
  const { router, services, editPlan } = await renderPlanner();
  router.createResult = (route, { vehicle }) =>
    vehicle === 'foot'
      ? { status: 'found', route }
      : { status: 'notFound', reason: 'unreachable', waypointIndex: 1, requiredOptions: { vehicle: 'foot' } };
  await act(services.planner.recomputeRoute);
  await editPlan(() => pressButton('Go on foot'));
  expect(await screen.findByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
});

test('a long-pressed point can be added as a via point', async () => {
  const { map, editPlan } = await renderPlanner();
  act(() => map.getProps().onLongPress!({ lat: 64, lon: -19 }));
  await editPlan(() => pressButton('Go via here'));
  expect(await screen.findByRole('button', { name: /^Via point: / })).toBeOnTheScreen();
});

test('Share GPX opens the share sheet with the plan', async () => {
  const { phone } = await renderPlanner();
  await screen.findByRole('button', { name: 'Share GPX', disabled: false });
  await pressButton('Share GPX');
  await screen.findByRole('button', { name: 'Share GPX', busy: false });
  expect(phone.store.getState().sharedFile?.path).toMatch(/\.gpx$/);
});

test('the planner stays open when its sheet reports a close that the user did not ask for', async () => {
  const { services } = await renderPlanner();
  await screen.findByRole('button', { name: 'Share GPX', disabled: false });
  act(() => screen.UNSAFE_getByType(BottomSheet).props.onClose());
  expect(services.planner.store.getState().isOpen).toBe(true);
});
