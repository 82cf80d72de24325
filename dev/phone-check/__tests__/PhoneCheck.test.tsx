import { render, screen } from '@testing-library/react-native';
import type { Primitives } from '../../../src/engine/primitives';
import { CONTRACT } from '../../../test/contract/contract';
import { PhoneCheck } from '../PhoneCheck';

it('passes only what a module really does, and says why the rest fails', async () => {
  const working: Record<string | symbol, unknown> = {
    coreCount: () => 4,
    randomId: () => 'no-uuid',
  };
  const native = new Proxy({} as Primitives, {
    get: (_module, call) => working[call] ?? (async () => undefined),
  });
  render(<PhoneCheck native={native} />);
  await screen.findByText('Finished', {}, { timeout: 60_000 });

  expect(screen.getByRole('heading')).toHaveTextContent(
    `1 passed, ${CONTRACT.length - 1} failed, of ${CONTRACT.length}`,
  );
  expect(screen.getByText(/Expected a UUID, got no-uuid/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ ms$/)).toHaveLength(CONTRACT.length);
});
