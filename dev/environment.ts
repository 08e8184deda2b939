/** `process.env` with its real type: Expo's declarations widen every variable to `any`. */
export const environment: Record<string, string | undefined> = process.env;
