/** Its message is one sentence that says what to install or start. */
export class PrerequisiteError extends Error {}
