import { StyleSheet, View } from 'react-native';
import { personName } from '../../../../common/fields.js';
import {
  Avatar,
  Button,
  Card,
  Icon,
  RatingBadge,
  Row,
  Spinner,
  Stack,
  Text,
  toast,
  Touchable,
  useAsk,
} from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { pickPhoto } from '../../../services/photos/picker';
import { useUpdateNameMutation } from '../../../store/account/endpoints';
import { useUploadPhotoMutation } from '../../../store/account/profile';
import { colors, radius } from '../../../theme';

function Photo({ user: { name, photoUrl } }) {
  const [upload, { isLoading }] = useUploadPhotoMutation();

  async function change() {
    const form = await pickPhoto().catch((error) => toast.error(error.message));
    if (form) upload(form);
  }

  return (
    <Touchable
      label={photoUrl ? 'Change photo' : 'Add a photo'}
      disabled={isLoading}
      onPress={change}
    >
      <Avatar name={name} photoUrl={photoUrl} size={72} />
      <View style={styles.badge}>
        {isLoading ? (
          <Spinner size={14} color={colors.onInk} />
        ) : (
          <Icon name="camera" size={14} color={colors.onInk} />
        )}
      </View>
    </Touchable>
  );
}

export function Identity({ user }) {
  const ask = useAsk();
  const [updateName] = useUpdateNameMutation();

  const rename = () =>
    ask(TextQuestion, {
      title: 'Edit name',
      rule: personName,
      initial: user.name,
      field: { label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' },
      confirmLabel: 'Save',
      save: updateName,
    });

  return (
    <Card hero>
      <Row between align="flex-start">
        <Photo user={user} />
        <Button
          title="Edit name"
          icon="create-outline"
          variant="secondary"
          compact
          onPress={rename}
        />
      </Row>
      <Stack gap={2}>
        <Text variant="heading">{user.name}</Text>
        <Row between>
          <Text variant="small">{user.phone ?? user.email}</Text>
          <RatingBadge ratingAvg={user.ratingAvg} ratingCount={user.ratingCount} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
});
