import type { ReactElement } from 'react';

import { Portrait } from '@/components/common/Portrait';
import type { Person } from '@/domain/entities/person';
import { useServices } from '@/hooks/useServices';

type ThumbnailProps = { person: Person; className: string };

/** A stored person's small image, which is already cropped. */
export function Thumbnail({ person, className }: ThumbnailProps): ReactElement {
  const { storage } = useServices();
  return <Portrait uri={storage.getFileUri(person.thumbnailPath)} className={className} />;
}
