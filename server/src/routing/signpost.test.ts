import { describe, expect, it } from 'vitest';

import { buildSignpost } from './signpost';

describe('buildSignpost', () => {
  it.each(['N230', '28', 'M-30', 'I 95 North', 'MD 295', 'A1(M)', 'М10'])(
    'lists the branch %s in roadRefs',
    (text) => {
      expect(buildSignpost({ exit_branch_elements: [{ text }] })).toEqual({ roadRefs: [text] });
    },
  );

  it.each(['Boston Street', '4th Street', 'Pier 4'])('lists the branch %s in towards', (text) => {
    expect(buildSignpost({ exit_branch_elements: [{ text }] })).toEqual({ towards: [text] });
  });

  it('removes the hyphen before a district that continues another line', () => {
    expect(buildSignpost({ exit_toward_elements: [{ text: '-Centrum' }] }).towards).toEqual([
      'Centrum',
    ]);
  });

  it("lists the junction's name in towards when the sign has no destination", () => {
    expect(buildSignpost({ exit_name_elements: [{ text: 'De Meern' }] }).towards).toEqual([
      'De Meern',
    ]);
  });
});
