import { uniqueBy } from '@lailo/transit';
import {
  englishKey,
  wayKey,
  whereaboutsOf,
  withoutSection,
  type PostalRoad,
  type PostalTown,
} from '@lailo/transit/addresses';
import { z } from 'zod';

export interface PostalList {
  towns: PostalTown[];
  roads: PostalRoad[];
}

const roadSchema = z
  .object({ RoadName: z.string(), RoadEngName: z.string() })
  .transform(({ RoadName, RoadEngName }): PostalRoad => {
    const english = RoadEngName.replace(/Sec\. ?\d+, */, '').trim();
    return { key: englishKey(english), road: withoutSection(wayKey(RoadName)), english };
  });

const areaSchema = z.object({
  ZipCode: z.coerce.string(),
  AreaName: z.string(),
  AreaEngName: z.string().trim(),
  RoadList: z.array(roadSchema),
});

/** Chunghwa Post's postcodes and English names, by city, town and road. */
export const postalListSchema = z
  .array(
    z.object({
      CityName: z.string(),
      CityEngName: z.string().trim(),
      AreaList: z.array(areaSchema),
    }),
  )
  .transform((cities): PostalList => {
    const towns = cities.flatMap(({ CityName, CityEngName: cityEnglish, AreaList }) =>
      AreaList.flatMap(({ AreaName, ZipCode: postcode, AreaEngName: english }) => {
        const { town } = whereaboutsOf(CityName + AreaName);
        return town ? [{ town, postcode, english, cityEnglish }] : [];
      }),
    );
    const roads = cities.flatMap(({ AreaList }) => AreaList.flatMap(({ RoadList }) => RoadList));
    return {
      towns: uniqueBy(towns, ({ town }) => town),
      roads: uniqueBy(roads, ({ key, road }) => `${key} ${road}`),
    };
  });
