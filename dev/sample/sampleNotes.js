/** Each key is a folder name and its value the name of the parent folder. */
export const SAMPLE_FOLDERS = {
  Home: null,
  Recipes: 'Home',
  Travel: null,
  Writing: null,
  Research: 'Writing',
};

export const SAMPLE_IMAGE_ID = '5a3c1e70-0b6d-4c52-9f1e-7d2a8c4b6e01';

export const SAMPLE_NOTES = [
  {
    title: 'This week',
    isPinned: true,
    ageHours: 0.2,
    bodyHtml: `<ul>
      <li data-checked="true">Return the library books</li>
      <li data-checked="true">Book the ferry for Friday</li>
      <li data-checked="false">Finish the storm chapter</li>
      <li data-checked="false">Call Noor about the reading</li>
      <li data-checked="false">Repot the rosemary</li>
    </ul>`,
  },
  {
    title: 'How tide mills work',
    folderName: 'Research',
    ageHours: 5,
    bodyHtml: `<p>The rising sea fills a pond through a one-way gate. When the tide turns, the weight of the water <b>shuts the gate by itself</b>, and the miller has about five hours of work.</p>
      <p><img src="media:${SAMPLE_IMAGE_ID}" alt="The estuary at dusk"></p>
      <p>High water comes some fifty minutes later each day, so Ines never keeps the same hours twice. <i>Use this.</i></p>`,
  },
  {
    title: 'Lemon and barley soup',
    folderName: 'Recipes',
    ageHours: 27,
    bodyHtml: `<p>Serves four, and is better on the second day.</p>
      <ol>
        <li>Soften two leeks and a carrot in olive oil.</li>
        <li>Add a cup of pearl barley and six cups of stock.</li>
        <li>Simmer for <b>40 minutes</b>.</li>
        <li>Off the heat, stir in the juice of a lemon and plenty of dill.</li>
      </ol>`,
  },
  {
    title: 'Overheard on the night bus',
    folderName: 'Writing',
    ageHours: 52,
    bodyHtml: `<blockquote><p>I didn’t lose it. I know exactly which river it’s in.</p></blockquote>
      <p>Give this line to Tobias, and never explain it.</p>`,
  },
  {
    title: 'Three days on the coast',
    folderName: 'Travel',
    ageHours: 120,
    bodyHtml: `<ul>
        <li><b>Friday:</b> the 9:40 ferry, then the cliff path if it is dry</li>
        <li><b>Saturday:</b> the market, and the mill at low water</li>
        <li><b>Sunday:</b> nothing at all</li>
      </ul>
      <p>Check the <a href="https://example.com/ferry">winter timetable</a> first.</p>`,
  },
  {
    title: 'Bookshelf measurements',
    folderName: 'Home',
    ageHours: 400,
    bodyHtml: `<p>The alcove is narrower at the top, so measure twice.</p>
      <pre><code>width   84 cm\nheight 212 cm\ndepth   28 cm</code></pre>`,
  },
];
