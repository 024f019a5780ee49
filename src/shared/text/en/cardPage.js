export const cardPage = { cardPage: { title: 'Card details' } };
