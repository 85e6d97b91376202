import { useDispatch, useSelector } from 'react-redux';
import { pickupNote } from '../../../../common/fields.js';
import { Icon, Row, Text, Touchable, useAsk } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { noteWritten, selectNote } from '../../../store/booking/slice';

export function PickupNote() {
  const ask = useAsk();
  const dispatch = useDispatch();
  const note = useSelector(selectNote);

  const edit = () =>
    ask(TextQuestion, {
      title: 'Note for your driver',
      message: 'Only the driver who accepts sees it, and it is erased when the ride ends.',
      rule: pickupNote,
      initial: note,
      field: { label: 'Note', placeholder: 'Flat 4, by the side door', multiline: true },
      confirmLabel: 'Save note',
      save: (text) => dispatch(noteWritten(text)),
    });

  return (
    <Touchable
      label={note ? `Change your note: ${note}` : 'Add a note for your driver'}
      onPress={edit}
    >
      <Row gap="sm">
        <Icon name="create-outline" />
        <Text numberOfLines={1}>{note ? `Note: ${note}` : 'Add a note for your driver'}</Text>
      </Row>
    </Touchable>
  );
}
