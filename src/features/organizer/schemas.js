import { z } from 'zod';

import { verbIdSchema } from '../../services/contentSchemas';
import { createIdSchema } from '../../utils/createIdSchema';
import { customSelectionShape, PRESET_IDS } from '../conjugation/presets';

export const EXAMPLE_COUNTS = [0, 1, 2, 3];

export const collectionSettingsSchema = z.object({
  showMeanings: z.boolean().catch(true),
  exampleCount: z.literal(EXAMPLE_COUNTS).catch(2),
  showForms: z.boolean().catch(true),
  showSynonyms: z.boolean().catch(true),
  showPhrases: z.boolean().catch(false),
  // Null follows the default preset in the app's settings.
  presetId: z.enum(PRESET_IDS).nullable().catch(null),
  ...customSelectionShape,
});

export const itemIdSchema = createIdSchema(/^[a-z0-9-]{1,64}$/);
const itemSchema = z.object({ id: itemIdSchema, name: z.string().min(1), position: z.number() });

/** The three kinds of item that the organizer holds, by their key in its state. */
export const ITEM_KINDS = {
  collections: {
    keyPrefix: 'collection/',
    schema: itemSchema.extend({
      color: z.string().regex(/^#[0-9A-F]{6}$/i),
      system: z.boolean(),
      verbIds: z.array(verbIdSchema),
      settings: collectionSettingsSchema,
    }),
  },
  playlists: {
    keyPrefix: 'playlist/',
    schema: itemSchema.extend({ verbIds: z.array(verbIdSchema), groupId: itemIdSchema.nullable() }),
  },
  groups: {
    keyPrefix: 'group/',
    schema: itemSchema.extend({ collectionIds: z.array(itemIdSchema) }),
  },
};
