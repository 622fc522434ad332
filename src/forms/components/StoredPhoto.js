import PhotoTile from '../../components/PhotoTile.js';
import usePhoto from '../../hooks/usePhoto.js';

export default function StoredPhoto({ photoKey, size }) {
  const { uri, upload } = usePhoto(photoKey);
  return <PhotoTile uri={uri} upload={upload} size={size} />;
}
