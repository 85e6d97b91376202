export { AdminHome } from '../../admin/AdminHome';
export { CoopRide } from '../../admin/CoopRide';
export { CoopRides } from '../../admin/CoopRides';
export { Deletions } from '../../admin/Deletions';
export { FareEditor } from '../../admin/FareEditor';
export { FlaggedRatings } from '../../admin/FlaggedRatings';
export { Applications, Member, Members } from '../../admin/Members';
export { MemberTotals } from '../../admin/MemberTotals';
