/** Only Android needs a map to be unmounted while its screen is covered. */
export const unlessCovered = (Component) => Component;
