export const ADMIN_ROLES = ['admin'];

/** The roles that handle faults and set resources out of service. */
export const FACILITY_ROLES = ['housekeeper', 'admin'];
