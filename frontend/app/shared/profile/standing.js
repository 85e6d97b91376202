import { formatCar, plural } from '../../../utils/format';

/** Where a driver stands with their co-op, as a `Pill`'s props. */
export const STANDINGS = {
  pending: { label: 'Waiting for approval', tone: 'warning' },
  approved: { label: 'Member', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'danger' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export const vehicleRow = (vehicle) => ({
  icon: 'car-outline',
  title: formatCar(vehicle),
  detail: `${vehicle.plate} · ${plural(vehicle.seats, 'seat')}`,
});
