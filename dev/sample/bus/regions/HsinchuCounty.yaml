operators:
  67:
    name: 金牌客運 | Champion Bus Co., Ltd.

routes:
  - id: 0749
    name: 觀光1號
    operators: [67]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 074901
        direction: 0
        stops: |
          高鐵新竹站 24.808,121.035 24.812,121.037 喜來登站 24.83,121.036 義民廟 廣和宮
          新埔宗祠客家文化導覽館 新農民市場 24.839,121.1 埤塘窩口 金谷農場口 鴛鴦池口
      - id: 074902
        direction: 1
        stops: |
          鴛鴦池口 金谷農場口 埤塘窩口 24.839,121.1 新農民市場 新埔宗祠客家文化導覽館 廣和宮
          義民廟 24.829,121.036 喜來登站 24.814,121.034 24.81,121.042 高鐵新竹站

places: |
  24.80718,121.04049 高鐵新竹站 HSR Hsinchu Station
  24.82094,121.02916 喜來登站 Sheraton Hotel
  24.84200,121.03662 義民廟 Yimin Temple
  24.82793,121.07440 廣和宮 Guanghe Temple
  24.82795,121.07922 新埔宗祠客家文化導覽館 Xinpu Ancestral Halls and Hakka Culture Museum
  24.83132,121.08769 新農民市場 New Farmers' Market
  24.85187,121.10626 埤塘窩口 Pitangwo Entrance
  24.85598,121.10534 金谷農場口 Jingu Leisure Farm Entrance
  24.86164,121.10419 鴛鴦池口 Yuanyang Pond Entrance
