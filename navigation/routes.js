/** The tabs, in order: `{name, component, path, icon?}`. Without an icon a tab shows initials. */
export const TAB_ROUTES = [];

/** The screens that open above the tabs: `{name, component, path?, roles?}`. */
export const STACK_ROUTES = [];
