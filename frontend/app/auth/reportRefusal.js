import { toast } from '../../components/kit';

/** A mistake in what was typed goes under its field. Any other failure goes in a toast. */
export function reportRefusal({ status, message }, showUnderField) {
  if (status === 400) showUnderField(message);
  else toast.error(message);
}
