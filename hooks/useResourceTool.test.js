import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../context/ServicesContext';
import { createFloor, createResource } from '../test/fixtures';
import { useResourceTool } from './useResourceTool';

const SERVICES = { device: { languageCodes: ['en'] }, haptics: { signalSuccess: jest.fn() } };

function ServicesWrapper({ children }) {
  return <ServicesContext value={SERVICES}>{children}</ServicesContext>;
}

test('saving keeps a field that another admin changed while the form was open', async () => {
  const desk = createResource();
  const submitEdit = jest.fn();
  const { result, rerender } = renderHook(
    (resource) => useResourceTool(createFloor(), { resources: [resource], submitEdit }, {}),
    { initialProps: desk, wrapper: ServicesWrapper },
  );
  act(() => result.current.selectResource(desk.id));
  act(() => result.current.openForm());
  rerender({ ...desk, bookable: false });

  await act(() => result.current.saveFields({ name: 'Window desk', bookable: desk.bookable }));

  expect(submitEdit.mock.calls[0][0].changes).toEqual({ name: 'Window desk' });
});
