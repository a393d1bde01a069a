/** Returns the characters to dial. "+49 (0)30" marks a trunk prefix that is not dialled. */
function getDialString(phone) {
  const dialledText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return dialledText.replace(/[^+\d]/g, '');
}

function encodeAddress(email) {
  return email.split('@').map(encodeURIComponent).join('@');
}

/** Returns `{kind, value, url}` for each way to contact `person` that has a stored value. */
export function listContactLinks({ phone, email }) {
  const emailLink = { kind: 'email', value: email, url: `mailto:${encodeAddress(email)}` };
  if (!phone) return [emailLink];
  const dialString = getDialString(phone);
  return [
    { kind: 'call', value: phone, url: `tel:${dialString}` },
    { kind: 'message', value: phone, url: `sms:${dialString}` },
    emailLink,
  ];
}
