import { currentPreview } from '../../../dev/servePreview';

export default async function buildPreview() {
  await currentPreview();
}
