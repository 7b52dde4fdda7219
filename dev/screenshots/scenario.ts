import type { AppDriver } from '../browser/automation/appDriver';

export interface Step {
  /** The file's name, before the color scheme. */
  name: string;
  /** Changes the previous step's state to this one. `destination` is a search query. */
  action?: (app: AppDriver, destination: string) => Promise<unknown>;
  /** Text, or an accessibility label, that shows in this state. */
  expectedText: string | RegExp;
  /** Where `expectedText` shows. `car` also captures the car display in place of the phone. */
  area?: 'dialog' | 'car';
}

/** Consecutive states of one fresh install. */
export interface Scenario {
  /** Defaults to `/`. */
  initialUrl?: string;
  steps: Step[];
}

/** Truncates each scenario after its last step whose name contains `nameFilter`, or omits it. */
export function filterScenarios(scenarios: Scenario[], nameFilter: string): Scenario[] {
  return scenarios.flatMap((scenario) => {
    const lastIndex = scenario.steps.findLastIndex(({ name }) => name.includes(nameFilter));
    return lastIndex === -1 ? [] : { ...scenario, steps: scenario.steps.slice(0, lastIndex + 1) };
  });
}
