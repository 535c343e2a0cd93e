<?xml version="1.0" encoding="utf-8"?>
<!--
  JavaScript refers to this drawable by name, which the resource shrinker cannot see.
  The file name keep.xml is taken: Metro generates it.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
