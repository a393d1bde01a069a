export const screenReader = { announceMessage() {}, moveFocus() {} };
