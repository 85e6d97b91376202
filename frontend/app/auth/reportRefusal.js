import { toast } from '../../components/kit';

/** A mistake in what was typed goes under its field. Anything else is no fault of the field. */
export function reportRefusal({ status, message }, showUnderField) {
  if (status === 400) showUnderField(message);
  else toast.error(message);
}
