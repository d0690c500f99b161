import { createContext } from 'react';

import type { Gallery } from '@/services/uploads/openGallery';

import { useRequired } from './useRequired';

export const GalleryContext = createContext<Gallery | null>(null);

export const useGallery = (): Gallery => useRequired(GalleryContext);
