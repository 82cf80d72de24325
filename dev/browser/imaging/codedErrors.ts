import { transferHandlers } from 'comlink';
import type { ErrorCode } from '../../../src/engine/errors';
import { CodedError, errorCodeOf } from '../../../src/engine/errors';

// By default an error loses its code on the way out of a worker.
transferHandlers.set('throw', {
  canHandle: transferHandlers.get('throw')!.canHandle,
  serialize: ({ value }: { value: unknown }) => [
    { code: errorCodeOf(value), message: String(value) },
    [],
  ],
  deserialize({ code, message }: { code: ErrorCode; message: string }) {
    throw new CodedError(code, message);
  },
});
