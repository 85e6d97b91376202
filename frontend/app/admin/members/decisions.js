import { firstName, formatCar } from '../../../utils/format';

/** The plate that an approval is about. */
export const plateToApprove = ({ status, plate, pendingVehicle }) =>
  (status === 'approved' && pendingVehicle?.plate) || plate;

export function plateClash({ samePlate = [], plate, pendingVehicle }) {
  if (samePlate.length === 0) return null;
  const names = samePlate.map(({ name }) => name).join(' and ');
  return `${pendingVehicle?.plate ?? plate} is also the plate of ${names}. That is fine if they share the car.`;
}

const vouch = ({ name, vehicleMake, vehicleModel, plate }) =>
  `I have checked that ${name} holds a valid licence and is an experienced professional driver.\n\nYour statement is recorded with your name and the time. ${firstName(name)} can then go online with the ${vehicleMake} ${vehicleModel}, ${plate}.`;

const APPROVE = {
  verb: 'Approve',
  status: 'approved',
  variant: 'primary',
  explain: vouch,
  confirmLabel: 'Confirm and approve',
  outcome: 'is now a member',
};

const REINSTATE = {
  ...APPROVE,
  verb: 'Reinstate',
  variant: 'secondary',
  confirmLabel: 'Confirm and reinstate',
  outcome: 'is a member again',
};

const REJECT = {
  verb: 'Reject',
  status: 'rejected',
  variant: 'secondary',
  explain: ({ name }) => `${firstName(name)} sees your reason, and may apply again.`,
  confirmLabel: 'Reject application',
  outcome: 'was rejected',
};

const SUSPEND = {
  verb: 'Suspend',
  status: 'suspended',
  variant: 'secondary',
  explain: ({ name }) =>
    `${firstName(name)} goes offline at once and sees your reason. A ride under way can be finished.`,
  confirmLabel: 'Suspend member',
  outcome: 'is suspended',
};

const APPROVE_VEHICLE = {
  ...APPROVE,
  question: ({ name }) => `Approve ${firstName(name)}’s new vehicle?`,
  explain: ({ pendingVehicle }) =>
    `From their next ride, riders are told to look for the ${formatCar(pendingVehicle)}, ${pendingVehicle.plate}.`,
  confirmLabel: 'Approve vehicle',
  outcome: 'has the new vehicle',
};

const REJECT_VEHICLE = {
  ...REJECT,
  question: ({ name }) => `Reject ${firstName(name)}’s new vehicle?`,
  explain: ({ name, plate }) => `${firstName(name)} sees your reason, and drives on with ${plate}.`,
  confirmLabel: 'Reject vehicle',
  outcome: 'keeps their vehicle',
};

/** A rejected applicant applies again. */
const BY_STATUS = {
  pending: [REJECT, APPROVE],
  approved: [SUSPEND],
  suspended: [REINSTATE],
  rejected: [],
};

/** What an admin may decide about this driver now. */
export const decisionsOn = ({ status, pendingVehicle }) =>
  status === 'approved' && pendingVehicle
    ? [REJECT_VEHICLE, APPROVE_VEHICLE, SUSPEND]
    : BY_STATUS[status];
