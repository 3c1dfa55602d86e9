/** A reason not to start that the operator can fix; it is printed as one line. */
export class StartupError extends Error {}
