import { router } from 'expo-router';

import { cancelRun } from '@/store/runStore';
import { addPhotos, keepFirstPhotos } from '@/store/selectionStore';

import { readBlob } from '../browser/blobs';
import { files } from '../browser/files';
import { importFile } from '../browser/gallery';
import { SAMPLE_SETS, sampleName, type SampleSet } from '../samples/sets';
import { useIsPanelOpen } from './useIsPanelOpen';

async function load(set: SampleSet) {
  const photos = await Promise.all(
    set.variants.map(async (variant) => {
      const name = sampleName(set, variant);
      return importFile(new File([await readBlob(`/samples/${name}`)], name, { type: 'image/jpeg' }));
    }),
  );
  cancelRun();
  keepFirstPhotos(files, 0);
  addPhotos(files, photos);
  useIsPanelOpen.setState(false);
  router.navigate('/picker');
}

export function SampleSets() {
  return (
    <section>
      <h3>No photos at hand? Try a sample set</h3>
      {SAMPLE_SETS.map((set) => (
        <button key={set.id} className="sample" onClick={() => load(set)}>
          <img src={`/samples/${sampleName(set, 'clean')}`} alt="" />
          <span>
            {set.title}
            <small>{set.variants.length} shots</small>
          </span>
        </button>
      ))}
    </section>
  );
}
