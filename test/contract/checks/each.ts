import type { Checks, Lab } from '../Lab';

/** A check for each case, with the case in place of `%s` in its name. */
export const each = <Case extends string | number>(
  cases: readonly Case[],
  claim: string,
  verify: (lab: Lab, one: Case) => Promise<void>,
): Checks =>
  Object.fromEntries(
    cases.map(one => [claim.replace('%s', `${one}`), lab => verify(lab, one)]),
  );
