// A meeting's minutes. The input is `MinutesContent` in src/meetings/minutes/content.ts.
#let minutes = json(bytes(sys.inputs.minutes))

#let teal = rgb("#006878")
#let quiet = rgb("#3F484B")
#let rule = 0.5pt + rgb("#BFC8CB")
#let verdict-ink = (pending: rgb("#7A5900"), approved: teal, rejected: rgb("#BA1A1A"))
#let body-fonts = ("IBM Plex Sans Arabic", "Noto Emoji")

#set document(title: minutes.name)
#set text(font: body-fonts, size: 10.5pt, lang: minutes.locale, fill: rgb("#171D1E"))
// A fixed edge keeps a line with an emoji level with the others.
#set text(top-edge: 0.7em)
#set par(leading: 0.95em, spacing: 1.1em)
#set page(
  paper: "a4",
  margin: (x: 20mm, top: 20mm, bottom: 24mm),
  footer: context {
    set text(size: 8.5pt, fill: quiet)
    minutes.kind
    h(1fr)
    box(text(dir: ltr, counter(page).display("1 / 1", both: true)))
  },
)
#show heading: set text(font: ("Baloo Bhaijaan 2", ..body-fonts), weight: 700, fill: teal)
#show heading.where(level: 1): set text(size: 22pt)
#show heading.where(level: 2): set text(size: 15pt)

// A person's paragraph follows its own script.
#let directed(paragraph, body) = block(width: 100%, {
  set text(dir: if paragraph.dir == "rtl" { rtl } else { ltr })
  body
})

#let item-details(item) = {
  set text(size: 9pt, fill: quiet)
  text(weight: 600, fill: verdict-ink.at(item.status), item.verdict)
  if item.decided != "" [ · #item.decided]
  for (label, value) in item.facts [\ #label: #value]
}

#text(weight: 600, fill: quiet, minutes.kind)
#directed(minutes.title, heading(level: 1, minutes.title.text))
#v(2mm)

#block(
  width: 100%,
  inset: 12pt,
  radius: 8pt,
  fill: rgb("#EFF4F6"),
  grid(
    columns: (auto, 1fr),
    column-gutter: 16pt,
    row-gutter: 11pt,
    ..minutes.facts.map(((label, value)) => (text(fill: quiet, label), value)).flatten(),
  ),
)

#v(3mm)
#heading(level: 2, minutes.itemsHeading)
#if minutes.items.len() == 0 { text(fill: quiet, minutes.noItems) }

#for (index, item) in minutes.items.enumerate() {
  // A short item stays on one page with its decision; a long one must be free to run on.
  let lines = (..item.paragraphs.map(each => each.text), ..item.facts.flatten())
  let long = lines.map(each => each.len() + 100).sum(default: 0) > 1500
  block(
    width: 100%,
    breakable: long,
    spacing: 0pt,
    inset: (y: 11pt),
    stroke: (bottom: rule),
    grid(
      columns: (26pt, 1fr),
      text(weight: 600, fill: teal, str(index + 1)),
      {
        for each in item.paragraphs { directed(each, each.text) }
        par(item-details(item))
      },
    ),
  )
}
