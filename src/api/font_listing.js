import kebabCase from 'lodash/kebabCase';
import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

/** Google prefixes some JSON responses with this guard against script inclusion. */
const JSON_PREFIX_PATTERN = /^\)]}'/;

const FamilySchema = v.object({
  family: v.pipe(v.string(), v.nonEmpty()),
  category: v.string(),
  subsets: v.array(v.string()),
  fonts: v.record(v.string(), v.unknown()),
  popularity: v.nullish(v.number()),
  isOpenSource: v.nullish(v.boolean(), true),
});

const ListingSchema = v.object({
  familyMetadataList: v.pipe(v.array(FamilySchema), v.nonEmpty()),
});

/** variantKey is a weight with an optional italic suffix, such as "700i". */
function parseVariantKey(variantKey) {
  return {
    weight: parseInt(variantKey, 10),
    style: variantKey.endsWith('i') ? 'italic' : 'normal',
  };
}

/**
 * Returns {family, category, subsets, variants} for each family, most popular
 * first, and throws if listingText is not a listing. Proprietary families are
 * omitted because exports embed the font.
 */
export function parseFontListing(listingText) {
  const json = JSON.parse(listingText.replace(JSON_PREFIX_PATTERN, ''));
  const {familyMetadataList} = v.parse(ListingSchema, json);
  return sortBy(familyMetadataList, 'popularity')
    .filter(metadata => metadata.isOpenSource)
    .map(({family, category, subsets, fonts}) => ({
      family,
      category: kebabCase(category),
      subsets,
      variants: Object.keys(fonts).map(parseVariantKey),
    }));
}
