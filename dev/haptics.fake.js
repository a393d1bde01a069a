export const haptics = { signalSuccess() {}, signalError() {}, signalSelection() {} };
