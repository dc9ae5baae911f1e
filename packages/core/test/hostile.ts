/** Text that some reader of a page, a file or a spreadsheet would run if it were not escaped. */
export const HOSTILE = [
  '<img src=x onerror="document.title=1">',
  '</name></remarks></w:t><script>alert(1)</script>',
  ']]> <!-- &amp; &lt;b&gt; &x; --> <?pi?>',
  '" onmouseover="alert(1)" \'',
  '=HYPERLINK("x",A1)',
  '+1+1',
  '-2+3',
  '@SUM(1)',
  'a;=1+1',
  ') Tj ET \\ (%PDF',
  '{label} {{1}} $& $1 %s',
  "'); DROP TABLE records; --",
  '../../x',
  '__proto__',
];
