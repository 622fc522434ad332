import CatMark from '../../components/CatMark.js';
import PhotoTile from '../../components/PhotoTile.js';
import usePhoto from '../../hooks/usePhoto.js';

export default function Avatar({ cat, size }) {
  const { uri, upload } = usePhoto(cat.photoKey);
  return uri ? (
    <PhotoTile uri={uri} upload={upload} size={size} />
  ) : (
    <CatMark catId={cat.id} size={size} />
  );
}
