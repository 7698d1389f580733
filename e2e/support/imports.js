import { getButton } from './controls';

/** Answers the document picker that the named button opens with a CSV file of `lines`. */
export async function chooseFile({ page, simulator }, name, lines, buttonName = 'Choose a file') {
  const base64 = Buffer.from(lines.join('\r\n')).toString('base64');
  await simulator.setNextDocument({ name, mimeType: 'text/csv', base64 });
  await getButton(page, buttonName).click();
}
