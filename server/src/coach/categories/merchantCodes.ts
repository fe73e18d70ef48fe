import { categoryTable } from './categoryTable';

/** ISO 18245 codes that settle the category. */
export const TELLING_CODES = categoryTable(
  {
    groceries: '0743-0744, 5300, 5411-5499, 5715, 5921, 9751',
    restaurants: '5811-5814',
    transport: `4011-4112, 4121-4131, 4784, 5013, 5172, 5511-5542, 5552, 5571,
      5599, 5935, 5940, 7511, 7513, 7523-7549, 8675, 9752`,
    travel: '3000-3999, 4411, 4511-4723, 5309, 5962, 7011-7033, 7512, 7519',
    shopping: `5021, 5044-5046, 5065-5072, 5094, 5111, 5131-5139, 5192-5198,
      5200-5261, 5611-5691, 5698-5714, 5718-5733, 5832, 5931-5933, 5937,
      5941-5950, 5970-5973, 5977-5978, 5992-5998, 7296`,
    housing: '0780, 1520-1799, 5039, 5074, 5271, 6513, 7342-7349, 7623',
    bills: '4813-4815, 4821, 4900, 5960, 5983, 6300-6399',
    subscriptions: '4899, 5815, 5817, 5968, 7273, 7841',
    health: '4119, 5047, 5122, 5912, 5975-5976, 8011-8099',
    leisure: '4457-4468, 5551, 5561, 5592-5598, 5816, 7800-7833, 7911-7999',
    education: '8211-8351',
    services: `0742, 2741-2842, 4214-4225, 5697, 7210-7261, 7276-7277,
      7297-7298, 7311-7339, 7361, 7379-7395, 7622, 7629-7699, 8111, 8398-8661,
      8734-8931, 9402`,
    taxes_fees: '9211-9311, 9405',
    cash: '6010-6011',
    transfers: '4829, 6050-6051, 6211, 6529-6540',
  },
  codesIn,
);

/** Catch-all codes, whose category holds only when the name says nothing. */
export const VAGUE_CODES = categoryTable(
  {
    groceries: '0763',
    transport: '4789',
    shopping: `4812, 5051, 5085, 5099, 5169, 5199, 5262, 5310-5399, 5734-5735,
      5961, 5963-5967, 5969, 5999, 7278`,
    subscriptions: '4816, 5818',
    services: '6012, 7299, 7372-7375, 7399, 8699, 8999',
    taxes_fees: '9399',
  },
  codesIn,
);

function codesIn(range: string): string[] {
  const first = Number(range.slice(0, 4));
  const last = Number(range.slice(-4));
  return Array.from({ length: last - first + 1 }, (_, step) =>
    String(first + step).padStart(4, '0'),
  );
}
