import { firstName } from '../../../utils/format';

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

/** What an admin may decide about a driver in each status. A rejected one applies again. */
export const DECISIONS = {
  pending: [REJECT, APPROVE],
  approved: [SUSPEND],
  suspended: [REINSTATE],
  rejected: [],
};
