/** API objects for tests. The time is Monday 2027-01-11, 08:00 in Berlin. */

export const TODAY = '2027-01-11';
export const TOMORROW = '2027-01-12';

/** Returns the ISO time of `time` (`HH:mm`) in Berlin in winter. */
export function getBerlinTime(time, date = TODAY) {
  return new Date(`${date}T${time}:00+01:00`).toISOString();
}

export const NOW = getBerlinTime('08:00');

export function createMembership({ organisation, ...fields } = {}) {
  return {
    id: 'membership-1',
    orgId: 'org-1',
    userId: 'user-1',
    role: 'employee',
    displayName: 'Nora Berg',
    team: 'Design',
    phone: null,
    email: 'nora@example.com',
    shareLocation: false,
    homeZoneId: null,
    homeZone: null,
    organisation: {
      id: fields.orgId ?? 'org-1',
      name: 'Northwind Studio',
      timezone: 'Europe/Berlin',
      maxBookingDays: 14,
      autoReleaseMinutes: 15,
      ...organisation,
    },
    ...fields,
  };
}

export function createFloor(fields) {
  return {
    id: 'floor-4',
    buildingId: 'building-1',
    buildingName: 'Harbour House',
    name: 'Floor 4',
    level: 4,
    planImageUrl: '/files/plan',
    mapImageUrl: '/files/dark-plan',
    matchAppColours: true,
    widthM: 26,
    heightM: 38,
    zones: [],
    ...fields,
  };
}

export function createResource(fields) {
  return {
    id: 'desk-12',
    floorId: 'floor-4',
    zoneId: null,
    type: 'desk',
    name: 'Desk 4.12',
    x: 12.3,
    y: 13,
    capacity: 1,
    attributes: [],
    equipmentType: null,
    bookable: true,
    status: 'active',
    floorName: 'Floor 4',
    floorLevel: 4,
    buildingId: 'building-1',
    buildingName: 'Harbour House',
    zoneName: null,
    isDeleted: false,
    ...fields,
  };
}

/** A booking from 09:00 to 17:00. */
export function createBooking({ resource = createResource(), ...fields } = {}) {
  return {
    id: 'booking-1',
    orgId: 'org-1',
    userId: 'user-1',
    resourceId: resource.id,
    resource,
    start: getBerlinTime('09:00'),
    end: getBerlinTime('17:00'),
    state: 'booked',
    source: 'normal',
    createdAt: NOW,
    checkInWindowStart: getBerlinTime('08:45'),
    checkInWindowEnd: getBerlinTime('09:15'),
    reminderAt: getBerlinTime('08:50'),
    ...fields,
  };
}
