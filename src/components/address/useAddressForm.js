import { allowBlank, zipSchema } from '@townbell/common/schemas/fields.js';
import { profileChangesSchema } from '@townbell/common/schemas/profile.js';
import { matchSeat } from '@townbell/common/seats.js';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useDistricts } from '../../store/officials';
import { useUpdateProfile, useUser } from '../../store/session';
import { getDefaultDistrict } from '../../utils/seats';
import { useSchemaForm } from '../forms/useSchemaForm';

function createFormSchema(isZipRequired) {
  return profileChangesSchema
    .extend({
      zip: isZipRequired ? zipSchema : allowBlank(zipSchema),
      isChoicePending: z.boolean(),
    })
    .refine(values => !values.isChoicePending, {
      path: ['district'],
      message: 'Choose your district.',
    })
    .refine(values => values.zip === null || values.state !== null, {
      path: ['state'],
      message: 'Choose your state.',
    });
}

function suggestSeat({ items: candidates, suggestedState }) {
  return candidates.length > 0
    ? matchSeat(candidates)
    : { state: suggestedState, district: getDefaultDistrict(suggestedState) };
}

function setSeatValues(setValue, { state, district, isChoicePending = false }) {
  setValue('state', state, { shouldDirty: true });
  setValue('district', district, { shouldDirty: true });
  setValue('isChoicePending', isChoicePending);
}

/**
 * The form for name, street, ZIP, state and district. It looks up each complete
 * ZIP and proposes a seat; `isLookupPending` is true until it has.
 */
export function useAddressForm({ isZipRequired, onSaved }) {
  const user = useUser();
  const profileMutation = useUpdateProfile();
  const form = useSchemaForm({
    schema: createFormSchema(isZipRequired),
    defaultValues: {
      displayName: user.displayName ?? '',
      street: user.street ?? '',
      zip: user.zip ?? '',
      state: user.state,
      district: user.district,
      isChoicePending: false,
    },
    async onSubmit({ isChoicePending, state, district, ...profile }) {
      await profileMutation.mutateAsync(
        profile.zip ? { ...profile, state, district } : profile,
      );
      await onSaved();
    },
  });
  const { control, setValue, clearErrors } = form;

  const zipText = useWatch({ control, name: 'zip' });
  const zip = zipSchema.safeParse(zipText).data ?? null;
  const lookupQuery = useDistricts(zip);
  const lookup = lookupQuery.data;
  // The ZIP that the form's state and district belong to.
  const [seatZip, setSeatZip] = useState(user.zip);

  useEffect(() => {
    if (lookup && zip !== seatZip) {
      setSeatZip(zip);
      setSeatValues(setValue, {
        ...suggestSeat(lookup),
        isChoicePending: lookup.items.length > 1,
      });
      clearErrors(['state', 'district']);
    }
  }, [lookup, zip, seatZip, setValue, clearErrors]);

  return {
    ...form,
    zip,
    lookupQuery,
    isLookupPending: zip !== null && (!lookup || zip !== seatZip),
    isSeatSaved: zip === user.zip && user.district !== null,
    selectSeat(seat) {
      setSeatValues(setValue, seat);
      clearErrors(['state', 'district']);
    },
  };
}
