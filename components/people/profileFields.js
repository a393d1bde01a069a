import { MAX_NAME_LENGTH } from '../../utils/admin/validation';

const INPUT_PROPS = {
  displayName: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  team: { autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

/** Returns the `TextField` props of the profile field `name`, with its message if `error` names it. */
export function getProfileFieldProps(name, error, t) {
  const isInvalid = Boolean(error?.details.fields?.[name]);
  return {
    ...INPUT_PROPS[name],
    maxLength: MAX_NAME_LENGTH,
    label: t(`people.profile.labels.${name}`),
    error: isInvalid ? t(`people.profile.errors.${name}`) : undefined,
  };
}
