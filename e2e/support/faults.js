import path from 'node:path';

/** A JPEG of 2400 × 1800 px, stored sideways with EXIF orientation 6 and a GPS tag. */
export const PHOTO_PATH = path.join(__dirname, '../fixtures/printer-jam.jpg');

/** Reports a fault on `resource` as `member`, through the API. */
export function reportFault(member, resource, description = 'Tray 2 jams.') {
  const form = new FormData();
  form.append('resourceId', resource.id);
  form.append('category', 'broken');
  form.append('description', description);
  return member.post('/faults', form);
}

/** Presses the report form's button `label` and answers the file chooser with `file`. */
export async function chooseFile(page, file, label = 'Choose') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label, exact: true }).click();
  await (await fileChooser).setFiles(file);
}
