import type { Size } from '@/domain/entities/geometry';

type SamplePerson = { name: string; imageModule: number; thumbnailModule: number };

/** The size of every sample portrait, in pixels. */
export const SAMPLE_IMAGE_SIZE: Size = { width: 900, height: 900 };

/** In order of introduction. `npm run generate:assets` draws the portraits. */
export const SAMPLE_PEOPLE: readonly SamplePerson[] = [
  {
    name: 'Maya Torres',
    imageModule: require('@assets/sample/longCurly.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/longCurly.jpg'),
  },
  {
    name: 'Theo Lindqvist',
    imageModule: require('@assets/sample/short4.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/short4.jpg'),
  },
  {
    name: 'Nia Campbell',
    imageModule: require('@assets/sample/cornrows.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/cornrows.jpg'),
  },
  {
    name: 'Harjit Gill',
    imageModule: require('@assets/sample/turban.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/turban.jpg'),
  },
  {
    name: 'Fiona Doyle',
    imageModule: require('@assets/sample/bangs.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/bangs.jpg'),
  },
  {
    name: 'Marcus Bell',
    imageModule: require('@assets/sample/flatTop.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/flatTop.jpg'),
  },
  {
    name: 'Salma Farouk',
    imageModule: require('@assets/sample/hijab.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/hijab.jpg'),
  },
  {
    name: 'Walter Novak',
    imageModule: require('@assets/sample/noHair3.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/noHair3.jpg'),
  },
  {
    name: 'Yuki Mori',
    imageModule: require('@assets/sample/bangs2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/bangs2.jpg'),
  },
  {
    name: 'Kofi Asante',
    imageModule: require('@assets/sample/twists.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/twists.jpg'),
  },
  {
    name: 'Rosa Bellini',
    imageModule: require('@assets/sample/grayBun.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/grayBun.jpg'),
  },
  {
    name: 'Diego Salazar',
    imageModule: require('@assets/sample/pomp.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/pomp.jpg'),
  },
  {
    name: 'Priya Nair',
    imageModule: require('@assets/sample/long.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/long.jpg'),
  },
  {
    name: 'Finn Gallagher',
    imageModule: require('@assets/sample/hatBeanie.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/hatBeanie.jpg'),
  },
  {
    name: 'Zuri Mwangi',
    imageModule: require('@assets/sample/bantuKnots.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/bantuKnots.jpg'),
  },
  {
    name: 'Kenji Sato',
    imageModule: require('@assets/sample/short5.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/short5.jpg'),
  },
  {
    name: 'Clara Jensen',
    imageModule: require('@assets/sample/mediumBangs2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/mediumBangs2.jpg'),
  },
  {
    name: 'Andre Dupont',
    imageModule: require('@assets/sample/noHair1.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/noHair1.jpg'),
  },
  {
    name: 'Lucía Herrera',
    imageModule: require('@assets/sample/bun.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/bun.jpg'),
  },
  {
    name: 'Jalen Brooks',
    imageModule: require('@assets/sample/dreads2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/dreads2.jpg'),
  },
  {
    name: 'Mei Zhang',
    imageModule: require('@assets/sample/mediumStraight.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/mediumStraight.jpg'),
  },
  {
    name: 'Ravi Menon',
    imageModule: require('@assets/sample/grayShort.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/grayShort.jpg'),
  },
  {
    name: 'Imani Carter',
    imageModule: require('@assets/sample/longAfro.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/longAfro.jpg'),
  },
  {
    name: 'Felix Brandt',
    imageModule: require('@assets/sample/mohawk.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/mohawk.jpg'),
  },
  {
    name: 'Noor Rahman',
    imageModule: require('@assets/sample/medium2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/medium2.jpg'),
  },
  {
    name: 'Omar Khalil',
    imageModule: require('@assets/sample/shaved2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/shaved2.jpg'),
  },
  {
    name: 'Tessa Boateng',
    imageModule: require('@assets/sample/buns.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/buns.jpg'),
  },
  {
    name: 'Hugo Marchand',
    imageModule: require('@assets/sample/hatHip.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/hatHip.jpg'),
  },
  {
    name: 'Elena Petrova',
    imageModule: require('@assets/sample/longBangs.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/longBangs.jpg'),
  },
  {
    name: 'Malik Johnson',
    imageModule: require('@assets/sample/afro.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/afro.jpg'),
  },
  {
    name: 'Ingrid Holm',
    imageModule: require('@assets/sample/grayMedium.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/grayMedium.jpg'),
  },
  {
    name: 'Mateo Rojas',
    imageModule: require('@assets/sample/short2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/short2.jpg'),
  },
  {
    name: 'Amara Eze',
    imageModule: require('@assets/sample/cornrows2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/cornrows2.jpg'),
  },
  {
    name: 'Jasper Quinn',
    imageModule: require('@assets/sample/shaved3.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/shaved3.jpg'),
  },
  {
    name: 'Leilani Kealoha',
    imageModule: require('@assets/sample/bun2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/bun2.jpg'),
  },
  {
    name: 'Emre Demir',
    imageModule: require('@assets/sample/short1.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/short1.jpg'),
  },
  {
    name: 'Hana Kim',
    imageModule: require('@assets/sample/medium1.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/medium1.jpg'),
  },
  {
    name: 'Isaiah Grant',
    imageModule: require('@assets/sample/flatTopLong.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/flatTopLong.jpg'),
  },
  {
    name: 'Camila Duarte',
    imageModule: require('@assets/sample/mediumBangs.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/mediumBangs.jpg'),
  },
  {
    name: 'Arthur Levin',
    imageModule: require('@assets/sample/noHair2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/noHair2.jpg'),
  },
  {
    name: 'Simone Baptiste',
    imageModule: require('@assets/sample/dreads1.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/dreads1.jpg'),
  },
  {
    name: 'Luca Ferraro',
    imageModule: require('@assets/sample/short3.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/short3.jpg'),
  },
  {
    name: 'Anjali Desai',
    imageModule: require('@assets/sample/medium3.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/medium3.jpg'),
  },
  {
    name: 'Tunde Balogun',
    imageModule: require('@assets/sample/twists2.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/twists2.jpg'),
  },
  {
    name: 'Zoe Pappas',
    imageModule: require('@assets/sample/mediumBangs3.jpg'),
    thumbnailModule: require('@assets/sample/thumbnails/mediumBangs3.jpg'),
  },
];
