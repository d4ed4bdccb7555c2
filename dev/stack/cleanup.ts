/** Collects the steps that undo a start-up, and runs them in reverse order. */
export class Cleanup {
  private readonly steps: (() => Promise<unknown>)[] = [];

  addStep(step: () => Promise<unknown>): void {
    this.steps.unshift(step);
  }

  /** A step that fails is reported, and the remaining steps still run. */
  async runSteps(): Promise<void> {
    for (const step of this.steps.splice(0)) {
      await step().catch(console.error);
    }
  }
}
