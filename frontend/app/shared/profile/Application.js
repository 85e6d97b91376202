import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { driverApplication } from '../../../../common/fields.js';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  toast,
  useHalfRow,
} from '../../../components/kit';
import { FormField, useZodForm } from '../../../components/kit/form';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useApplyToDriveMutation } from '../../../store/account/profile';
import { modeChosen, selectUser, userUpdated } from '../../../store/account/slice';
import { useCoopsQuery } from '../../../store/coops/endpoints';
import { CoopChoice } from './CoopChoice';

const startingValues = ({ driver }, coops) => ({
  coopId: driver?.coopId ?? (coops.length === 1 ? coops[0].id : ''),
  vehicleMake: driver?.vehicleMake ?? '',
  vehicleModel: driver?.vehicleModel ?? '',
  vehicleColour: driver?.vehicleColour ?? '',
  plate: driver?.plate ?? '',
  seats: String(driver?.seats ?? 4),
});

function VehicleFields({ form }) {
  const half = useHalfRow(110);
  const field = (name, next) => ({
    form,
    name,
    autoCorrect: false,
    ...(next && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }),
  });
  return (
    <Card title="Vehicle">
      <FormField {...field('vehicleMake', 'vehicleModel')} label="Make" autoCapitalize="words" />
      <FormField {...field('vehicleModel', 'vehicleColour')} label="Model" autoCapitalize="words" />
      <FormField
        {...field('vehicleColour', 'plate')}
        label="Colour"
        hint="Optional. It helps riders to spot your car."
      />
      <Row wrap align="flex-start">
        <FormField
          {...field('plate', 'seats')}
          label="Plate"
          autoCapitalize="characters"
          style={half}
        />
        <FormField {...field('seats')} label="Passenger seats" inputMode="numeric" style={half} />
      </Row>
    </Card>
  );
}

function ApplicationForm({ user, coops, header, alternative, onSent }) {
  const dispatch = useDispatch();
  const form = useZodForm(driverApplication, startingValues(user, coops));
  const [apply, { isLoading, isSuccess }] = useApplyToDriveMutation();
  const { isDirty } = form.formState;
  const isMember = user.driver?.status === 'approved';

  useDiscardGuard(Boolean(header.back) && isDirty && !isSuccess);
  // Leaves only after the render that switches off the question about unsaved input.
  useEffect(() => {
    if (isSuccess) onSent?.();
  }, [isSuccess, onSent]);

  const submit = form.handleSubmit(async (application) => {
    const { data: driver } = await apply(application);
    if (!driver) return;
    dispatch(userUpdated({ ...user, driver, coop: coops.find(({ id }) => id === driver.coopId) }));
    dispatch(modeChosen('driver'));
    if (driver.pendingVehicle) toast.success('Sent. Your profile shows how it stands.');
  });

  return (
    <Screen
      {...header}
      footer={
        <Button
          title={isMember ? 'Send for approval' : 'Send application'}
          loading={isLoading}
          disabled={isMember && !isDirty}
          onPress={() => submit()}
        />
      }
    >
      {isMember && (
        <Notice icon="information-circle-outline" title="A change needs approval again">
          Until an admin has approved the new vehicle, you drive on with the one that you have.
        </Notice>
      )}
      <CoopChoice form={form} coops={coops} />
      <VehicleFields form={form} />
      {!isMember && (
        <Text variant="small">
          Members are experienced professionals. An admin checks your licence and experience before
          approving you. The co-op’s admins will see your phone number or e-mail, so that they can
          reach you.
        </Text>
      )}
      {alternative}
    </Screen>
  );
}

/** Applies to a co-op, or changes the vehicle. `alternative` is a button for not doing so. */
export function Application({ back, alternative, onSent }) {
  const user = useSelector(selectUser);
  const query = useCoopsQuery();
  const { status } = user?.driver ?? {};
  const isBound = user?.role === 'admin' || status === 'approved';
  const coops = isBound ? [user.coop] : query.currentData;
  const title = status && status !== 'rejected' ? 'Change vehicle' : 'Apply to drive';
  const header = { title, back };

  if (user && coops?.length > 0) {
    return <ApplicationForm {...{ user, coops, header, alternative, onSent }} />;
  }
  return (
    <Screen {...header} footer={alternative}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="people-outline" title="No co-op yet">
            You can apply once one has been founded here.
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
