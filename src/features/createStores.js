import { createCatalogueStore } from './catalogue/catalogueStore';
import { createDownloadStore } from './downloads/downloadStore';
import { createNetworkStore } from './network/networkStore';
import { createNoticeStore } from './notices/noticeStore';
import { createOrganizerStore } from './organizer/organizerStore';
import { createClipPlayer } from './playback/clipPlayer';
import { createTensePlayer } from './playback/tensePlayer';
import { createPracticeStore } from './practice/practiceStore';
import { createSettingsStore } from './settings/settingsStore';
import { createRecordStore } from './storage/recordStore';
import { createVerbStore } from './verbs/verbStore';

/** Creates every store on `services`, without reading or requesting anything; see lifecycle.js. */
export function createStores(services) {
  const { audioPlayer, contentClient, fileStore, keyValueStore, networkMonitor } = services;
  const records = createRecordStore(keyValueStore);
  const notices = createNoticeStore();
  const network = createNetworkStore({ networkMonitor });
  const settings = createSettingsStore({ records });
  const organizer = createOrganizerStore({ records });
  const catalogue = createCatalogueStore({ records, contentClient });
  const verbs = createVerbStore({ records, fileStore, contentClient });

  return {
    services,
    records,
    notices,
    network,
    settings,
    organizer,
    catalogue,
    verbs,
    downloads: createDownloadStore({
      records,
      organizer,
      verbs,
      network,
      contentClient,
      fileStore,
    }),
    practice: createPracticeStore({ records, settings, organizer, catalogue, verbs }),
    clipPlayer: createClipPlayer({ audioPlayer, settings, notices }),
    tensePlayer: createTensePlayer({ audioPlayer, records, settings, verbs, notices }),
  };
}
