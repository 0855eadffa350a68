export const SAMPLE_BOOK = {
  title: 'The Tide Mill',
  folderName: 'Writing',
  ageHours: 2,
  wordGoal: 1000,
  chapters: [
    {
      title: 'Low Water',
      pages: [
        {
          title: 'The key',
          bodyHtml: `<p>The key arrived on a Tuesday, in an envelope that had been used twice before. It was as long as Ines’s hand, and it came with no letter, only a luggage label on which her aunt had written <i>Lift as you turn</i>.</p>
            <p>She kept it on the kitchen table for nine days. She ate around it. On the tenth she looked up the trains, purely to prove that there were none, and found one that left at noon.</p>`,
        },
        {
          title: 'The causeway',
          bodyHtml: `<p>The bus stopped where the road did. Beyond it lay a mile of shining mud with a line of posts across it, and at the last post stood the mill, up to its knees in its own reflection.</p>
            <p>“You’ve got forty minutes,” the driver said.</p>
            <p>“And how long does it take?”</p>
            <p>He considered her shoes. “Forty-five.”</p>`,
        },
      ],
    },
    {
      title: 'The Ledger',
      pages: [
        {
          title: 'Accounts',
          bodyHtml: `<p>Her aunt had recorded every tide for thirty-one years: the hour, the height, the sacks ground. In the last column, under <b>Remarks</b>, she had allowed herself one word a day. <i>Geese. Toothache. Geese. Tobias.</i></p>
            <p>Ines read until the lamp gave out. The name appeared four hundred times, and then, one March, it stopped.</p>`,
        },
        {
          title: 'A visitor',
          bodyHtml: `<p>He came by boat, which nobody had done since the causeway was built, and he tied up to a ring she had not known was there.</p>
            <p>“You’re running the stones too close,” he said. “I could smell it from the point.”</p>`,
        },
      ],
    },
    {
      title: 'Spring Tide',
      pages: [
        {
          title: 'The storm',
          bodyHtml: `<p>By midnight the pond and the sea had stopped pretending to be separate things. Ines carried the ledgers upstairs a decade at a time, and on the last trip she noticed that the wheel, which she had chained herself, was turning.</p>`,
        },
      ],
    },
  ],
};
