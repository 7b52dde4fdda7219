import { describe, expect, it } from 'vitest';

import { getBannerText } from './bannerText';

const LIMITS = { maxInstructionLength: 32, maxSignLength: 28 };
const LONG_INSTRUCTION = 'At the roundabout, take the 3rd exit onto Victory Avenue';

function getText(fields) {
  return getBannerText({ maneuverType: 'straight', instruction: 'Go on', ...fields }, LIMITS);
}

describe('getBannerText', () => {
  it('returns an instruction within maxInstructionLength', () => {
    const step = { instruction: 'Turn right onto Bridge Street', roadName: 'Bridge Street' };
    expect(getText(step).text).toBe('Turn right onto Bridge Street');
  });

  it('returns roadName for a longer instruction', () => {
    const step = { instruction: LONG_INSTRUCTION, roadName: 'Victory Avenue' };
    expect(getText(step).text).toBe('Victory Avenue');
  });

  it('returns a longer instruction when the step has no roadName', () => {
    expect(getText({ instruction: LONG_INSTRUCTION }).text).toBe(LONG_INSTRUCTION);
  });

  it('omits the destinations that exceed maxSignLength', () => {
    const step = { roadRefs: ['A2'], towards: ['Ring Utrecht', 'Jaarbeurs', 'Amsterdam'] };
    expect(getText(step)).toEqual({ roadRefs: ['A2'], text: 'Ring Utrecht, Jaarbeurs' });
  });

  it('omits the second road number before the first destination', () => {
    const step = { roadRefs: ['A12', 'E35'], towards: ['Ring Utrecht (zuid)'] };
    expect(getText(step)).toEqual({ roadRefs: ['A12'], text: 'Ring Utrecht (zuid)' });
  });
});
