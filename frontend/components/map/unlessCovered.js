/** Only on Android does a map suffer from being covered. */
export const unlessCovered = (Component) => Component;
