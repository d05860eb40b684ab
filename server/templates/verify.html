{% macro heading(tone, icon_path, title) %}
<svg class="icon {{ tone }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_path }}"/></svg>
<h1>{{ title }}</h1>
{% endmacro -%}

{% macro form() %}
<form action="{{ form_url }}">
  <label for="fingerprint">Fingerprint</label>
  <textarea id="fingerprint" name="fingerprint" rows="3" maxlength="200" required
    autocomplete="off" autocapitalize="none" spellcheck="false">{{ self.split_digest().join(" ") }}</textarea>
  <button>Check fingerprint</button>
</form>
{% endmacro -%}

<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="format-detection" content="telephone=no">
  <title>Check a record · Emberlog</title>
  <style>{% include "verify.css" %}</style>
</head>
<body>
  <header>
    <div class="brand">
      <svg viewBox="0 0 64 64" aria-hidden="true"><path fill-rule="evenodd" d="
        M33 2 C33.5 10 38.5 14.5 43.5 20 C48.5 25.5 53 32 53 41 C53 53 43.8 62 32 62
        C20.2 62 11 53 11 41.5 C11 33.5 14.5 27.5 19 23 C19.3 26 20.5 28.3 22.8 29.8
        C21.3 19 24.8 8.5 33 2 Z
        M22.5 38.5 L41.5 38.5 C44.5 38.5 44.5 43 41.5 43 L22.5 43 C19.5 43 19.5 38.5 22.5 38.5 Z
        M22.5 47 L34 47 C37 47 37 51.5 34 51.5 L22.5 51.5 C19.5 51.5 19.5 47 22.5 47 Z"/></svg>
      Emberlog
    </div>
  </header>
  <main>
    <section>
    {% match lookup %}
    {% when Lookup::Found(receipt) %}
      {{ heading("green", "M5 12.5l4.5 4.5L19 7.5", "Receipt found") }}
      <p>Emberlog has a receipt for this fingerprint. Check that all 64 characters match your document.</p>
      <dl>
        <dt>Record</dt>
        <dd>{{ Self::get_record_kind(receipt) }}</dd>
        <dt>First received</dt>
        <dd>
          <time datetime="{{ receipt.received_at.format("%FT%T%.3fZ") }}">
            <span>{{ receipt.received_at.format("%B %-d, %Y") }},</span>
            <span>{{ receipt.received_at.format("%T") }} UTC</span>
          </time>
        </dd>
        <dt>Fingerprint</dt>
        <dd class="digest">{% for group in self.split_digest() %}<span>{{ group }}</span>{% endfor %}</dd>
      </dl>
      <a href="{{ form_url }}">Check another record</a>
    {% when Lookup::NotFound %}
      {{ heading("yellow", "M8.5 8.5a3.5 3.5 0 1 1 5.5 2.9c-1.2.8-2 1.5-2 3.1M12 19v.01", "No receipt found") }}
      <p>Emberlog has no receipt for this fingerprint. That alone does not mean that the record was changed.</p>
      <ul>
        <li>A character may be mistyped.</li>
        <li>The record may not have synced yet. Ask its owner to sign in and sync.</li>
        <li>Its owner may have deleted their account, which removes its receipts.</li>
      </ul>
      {{ form() }}
    {% when Lookup::Malformed %}
      {{ heading("yellow", "M12 5v9M12 19v.01", "That is not a full fingerprint") }}
      {% let character_count = digest.chars().count() %}
      {% if character_count == 64 %}
      <p>A fingerprint uses only the digits 0 to 9 and the letters a to f. Look for an O typed in place of 0, or an l in place of 1.</p>
      {% else %}
      <p>A fingerprint has 64 characters, and this one has {{ character_count }}. The app shows only the first 16; the record’s PDF has all of them.</p>
      {% endif %}
      {{ form() }}
    {% when Lookup::Unavailable %}
      {{ heading("red", "M12 5v9M12 19v.01", "Can’t check right now") }}
      <p>The problem is on our side and says nothing about the record. Try again in a few minutes.</p>
      {{ form() }}
    {% when Lookup::Empty %}
      {{ heading("blue", "M17 10.5a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0M15.5 15.5L20 20", "Check a record") }}
      <p>Enter the fingerprint printed on a burn plan, audit or burn file to see when Emberlog first received it. Spaces and capitals don’t matter.</p>
      {{ form() }}
    {% endmatch %}
    </section>
    <section>
      <h2>What a receipt shows</h2>
      <p>The content with this fingerprint existed by the time of the receipt and has not changed since. Any change would give a different fingerprint.</p>
      <h2>What it does not show</h2>
      <p>It does not show that the content is true, and this page cannot see your copy of the document. To check the content itself, ask the record’s owner for its JSON file: that file’s SHA&#8209;256 hash is the fingerprint.</p>
    </section>
  </main>
</body>
</html>
