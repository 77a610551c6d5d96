/**
 * Flattens `sections` into list entries: one per section header and one per item. Sections without
 * items are omitted.
 */
const flattenSections = (sections, getItemKey) =>
  sections
    .filter((section) => section.items.length > 0)
    .flatMap((section, sectionIndex) => {
      const itemEntries = section.items.map((item, index) => ({
        type: 'item',
        key: `${section.key}:${getItemKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      }));
      const hasHeader = Boolean(section.title || section.header) || sectionIndex > 0;
      const headerEntry = {
        type: 'header',
        key: section.key,
        section,
        isFirst: sectionIndex === 0,
      };

      return hasHeader ? [headerEntry, ...itemEntries] : itemEntries;
    });

export default flattenSections;
