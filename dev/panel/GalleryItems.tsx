import { useEffect, useState } from 'react';

import { deleteItem, itemAddress, listItems, onItemsChange, type GalleryItem } from '../browser/galleryItems';

export function GalleryItems() {
  const [items, setItems] = useState<GalleryItem[]>();

  useEffect(() => {
    const refresh = () => void listItems().then(setItems);
    refresh();
    return onItemsChange(refresh);
  }, []);

  if (!items) return null;
  return (
    <section>
      <h3>Gallery ({items.length})</h3>
      <p>Copies of what you pick or keep, held in this browser. Deleting one leaves your own file alone.</p>
      <ul aria-label="Gallery">
        {items.map((item) => (
          <li key={item.id}>
            <a href={itemAddress(item)} download={item.name} title={item.name}>
              <img src={itemAddress(item)} alt={item.name} loading="lazy" decoding="async" />
            </a>
            <button aria-label={`Delete ${item.name}`} onClick={() => deleteItem(item.id)}>
              ×
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
